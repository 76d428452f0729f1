from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from evenside.text import normalize_code

Code = Annotated[
    str,
    Field(min_length=1, max_length=64, description="Letter case, spaces and punctuation are ignored."),
    AfterValidator(normalize_code),
]


class Schema(BaseModel):
    """A JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(Schema):
    error_code: str
    message: str
