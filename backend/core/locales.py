# The CLDR locale that formats dates, numbers and lists for each user language.
LOCALES = {"en": "en_GB", "de": "de_DE", "es": "es_ES"}
