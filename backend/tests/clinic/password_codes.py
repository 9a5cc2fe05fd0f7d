import re

from tests.clients import create_client

NEW_PASSWORD = "a different long password"


def read_code(mail):
    return re.search(r"\b[A-Z2-9]{8}\b", mail.body).group()


def request_code(email):
    return create_client().post("/auth/password/code", {"email": email})


def set_password(email, code):
    return create_client().post("/auth/password", {"email": email, "code": code, "password": NEW_PASSWORD})
