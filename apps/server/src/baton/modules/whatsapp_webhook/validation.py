from typing import Any, TypeVar

import structlog
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)

logger = structlog.get_logger()


def parse_item(model: type[ModelT], item: Any) -> ModelT | None:
    """Log and return None for an invalid `item`: an error response would only repeat it."""
    try:
        return model.model_validate(item)
    except ValidationError as error:
        fields = [problem["loc"] for problem in error.errors()]
        logger.warning("webhook_item_invalid", model=model.__name__, fields=fields)
        return None


def parse_valid_items(model: type[ModelT], items: list[Any]) -> list[ModelT]:
    return [parsed_item for item in items if (parsed_item := parse_item(model, item))]
