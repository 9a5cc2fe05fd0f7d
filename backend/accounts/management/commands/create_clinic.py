import re
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from django.forms import CharField, EmailField, Field, RegexField

from accounts.models import Language
from accounts.passwords import send_password_code
from accounts.services import create_clinic, create_therapist
from core.errors import ConflictError


class Command(BaseCommand):
    help = "Create a clinic and its first admin. Print the admin's set-up code and e-mail it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--country", required=True, help="ISO 3166-1 alpha-2 code, such as DE")
        parser.add_argument("--admin-email", required=True)
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--language", choices=Language.values, default=Language.ENGLISH)

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        name = _clean_option("--name", options["name"], CharField(max_length=120))
        country = _clean_option("--country", options["country"], RegexField(re.compile(r"^[A-Za-z]{2}\Z")))
        email = _clean_option("--admin-email", options["admin_email"], EmailField(max_length=254))
        display_name = _clean_option("--admin-name", options["admin_name"], CharField(max_length=120))

        clinic = create_clinic(name=name, country=country.upper())
        try:
            admin = create_therapist(
                clinic=clinic,
                email=email,
                display_name=display_name,
                language=options["language"],
                is_admin=True,
            )
        except ConflictError as error:
            raise CommandError(f"--admin-email: an account for {email} already exists.") from error
        code = send_password_code(admin)

        self.stdout.write(f"Created {clinic.name} with emergency number {clinic.emergency_number}.")
        self.stdout.write(f"Set-up code for {admin.email}: {code}")


def _clean_option(option_name: str, value: str, field: Field) -> str:
    try:
        return str(field.clean(value))
    except ValidationError as error:
        raise CommandError(f"{option_name} {value!r}: {' '.join(error.messages)}") from error
