package app.mezzala.core.recording

import kotlin.math.floor

/** Tolerance of every threshold comparison. It absorbs last-bit differences between math libraries. */
internal const val EPSILON = 1e-6

/** Rounds to a multiple of 1 / [scale] with halves up, as the phone does. `round` rounds halves to even. */
internal fun Double.roundHalfUp(scale: Int = 1): Double = floor(this * scale + 0.5 + EPSILON) / scale
