"""Serves the real routes and the demo data from memory. Usage: python -m dev.in_memory_server PORT"""

import os
import sys

import django
import uvicorn
from django.core.management import call_command


def serve_from_memory(port: int) -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.in_memory_server.settings"
    django.setup()
    # Models can be imported only after django.setup().
    from dev.demo_data import load_demo_data

    # The database exists as long as this thread's connection stays open.
    call_command("migrate", verbosity=0)
    load_demo_data()
    uvicorn.run("config.asgi:application", port=port, lifespan="off", log_level="warning")


serve_from_memory(int(sys.argv[1]))
