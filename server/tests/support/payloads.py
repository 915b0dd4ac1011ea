"""Request bodies with valid defaults."""

import gzip
from datetime import timedelta
from uuid import uuid4

from tests.support.clock import START_TIME, format_instant

KICK_OFF = START_TIME - timedelta(days=1)
TOMORROW = START_TIME + timedelta(days=1)

RECORDING = gzip.compress(b"51.5072178,-0.1275862")


def create_id():
    return str(uuid4())


def build_figures(start=KICK_OFF, minutes=60, score=70, **overrides):
    return {
        "algorithmVersion": 1,
        "gender": "male",
        "trim": None,
        "startedAt": format_instant(start),
        "endedAt": format_instant(start + timedelta(minutes=minutes)),
        "durationSec": round(minutes * 60),
        "distanceM": minutes * 100.0,
        "topSpeedKmh": 28.4,
        "hsrCount": 21,
        "hsrDistanceM": 410.3,
        "sprintCount": 9,
        "accelCount": 30,
        "decelCount": 34,
        "directionChanges": 120,
        "avgHr": 151,
        "maxHr": 188,
        "activeKcal": 640.5,
        "outdoorScore": score,
        "indoorScore": 61,
        "speedEstimated": False,
        "indoorReason": None,
        "minuteStats": {
            "distanceM": [101.1, 98.9],
            "hsrM": [0.0, 12.3],
            "sprints": [0, 1],
            "agility": [3, 4],
        },
        **overrides,
    }


def build_match(figures=None, **overrides):
    return {
        "id": create_id(),
        "source": "watch",
        "utcOffsetMin": 60,
        "locationGranted": True,
        "healthGranted": True,
        "sport": "football",
        "title": None,
        "indoor": False,
        "visibility": "team",
        "rotateSecondHalf": True,
        "pitchAdjustment": None,
        "figures": figures or build_figures(),
        **overrides,
    }


def build_session(start=TOMORROW, **overrides):
    """Valid for both creating and editing; each route ignores the other's fields."""
    return {
        "id": create_id(),
        "title": "Five-a-side",
        "location": "Mill Lane",
        "startsAt": format_instant(start),
        "timeZone": "Europe/London",
        "playerLimit": None,
        "occurrenceCount": 1,
        "scope": "single",
        **overrides,
    }
