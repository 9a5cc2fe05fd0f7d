"""Runs one management command for each JSON line on stdin, so that tests start Django only once."""

import json
import sys
from io import StringIO

from django.core.management import call_command


def run_commands() -> None:
    for line in sys.stdin:
        output = StringIO()
        call_command(*json.loads(line), stdout=output)
        print(json.dumps(output.getvalue()), flush=True)
