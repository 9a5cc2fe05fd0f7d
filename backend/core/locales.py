from babel import Locale

# The CLDR locale that formats dates, numbers and lists for each user language.
LOCALES = {"en": Locale("en", "GB"), "de": Locale("de", "DE"), "es": Locale("es", "ES")}
