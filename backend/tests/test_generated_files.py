from io import StringIO

from django.core.management import call_command


def run_command(*arguments):
    stdout = StringIO()
    call_command(*arguments, stdout=stdout)
    return stdout.getvalue()


def test_migrations_match_the_models(db):
    assert run_command("makemigrations", "--dry-run") == "No changes detected\n"


def test_openapi_file_matches_the_routes(settings):
    committed_schema = (settings.BASE_DIR / "openapi.yaml").read_text(encoding="utf-8")

    assert run_command("spectacular", "--fail-on-warn") == committed_schema, "Run npm run generate:api."
