package app.mezzala.core.metrics

import app.mezzala.core.recording.Gender

// This package is a port of src/domain/analysis. The vectors in contracts/ hold the two together.

internal const val KMH_PER_MS = 3.6
internal const val MAX_SPEED_MS = 40 / KMH_PER_MS
internal const val MAX_ACCURACY_M = 20.0
internal const val MAX_INTERPOLATION_GAP_SEC = 5
internal val VALID_BPM_RANGE = 30..230

internal val Gender.hsrKmh: Double
    get() =
        when (this) {
            Gender.MALE -> 19.8
            Gender.FEMALE -> 15.5
        }

internal val Gender.sprintKmh: Double
    get() =
        when (this) {
            Gender.MALE -> 25.2
            Gender.FEMALE -> 20.0
        }
