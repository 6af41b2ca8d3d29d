"""The categories that a story can have."""

from enum import StrEnum

MIN_INTEREST_COUNT = 3


class Category(StrEnum):
    AGENDA = "agenda"
    POLITICS = "politics"
    ECONOMY = "economy"
    WORLD = "world"
    TECHNOLOGY = "technology"
    SPORTS = "sports"
    HEALTH = "health"
    SCIENCE = "science"
    CULTURE = "culture"
