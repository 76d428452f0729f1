"""`python -m evenside.openapi` prints the OpenAPI document. It needs no settings or database."""

import json

from evenside.api import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
