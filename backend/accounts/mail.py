from datetime import timedelta

from accounts.models import User
from notifications.services import queue_mail

PASSWORD_CODE_TEMPLATES = {
    "en": (
        "Your Mendway code",
        "Your code is {code}\n\n"
        "It sets the password of your account at {clinic}. "
        "Open Mendway, choose “I am a therapist”, then “Set or reset password”, and enter the code. "
        "It works once and expires in {hours} h.\n\n"
        "If you did not expect this message, you can ignore it.",
    ),
    "de": (
        "Ihr Mendway-Code",
        "Ihr Code lautet {code}\n\n"
        "Damit legen Sie das Passwort für Ihr Konto bei {clinic} fest. "
        "Öffnen Sie Mendway, wählen Sie „Ich bin Therapeut:in“, dann „Passwort festlegen“, und geben Sie "
        "den Code ein. Er gilt einmal und läuft in {hours} Std. ab.\n\n"
        "Wenn Sie diese Nachricht nicht erwartet haben, können Sie sie ignorieren.",
    ),
    "es": (
        "Su código de Mendway",
        "Su código es {code}\n\n"
        "Con él crea la contraseña de su cuenta en {clinic}. "
        "Abra Mendway, elija «Soy terapeuta», luego «Crear o cambiar contraseña», e introduzca el código. "
        "Sirve una sola vez y caduca en {hours} h.\n\n"
        "Si no esperaba este mensaje, puede ignorarlo.",
    ),
}


def queue_password_code_mail(*, therapist: User, code: str, lifetime: timedelta) -> None:
    subject, template = PASSWORD_CODE_TEMPLATES[therapist.language]
    hours = lifetime // timedelta(hours=1)
    body = template.format(code=code, clinic=therapist.clinic.name, hours=hours)
    queue_mail(recipient=therapist.email, subject=subject, body=body)
