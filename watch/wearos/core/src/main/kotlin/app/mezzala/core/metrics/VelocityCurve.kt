package app.mezzala.core.metrics

import kotlin.math.sqrt

internal const val TICKS_PER_SEC = 10

/** The velocity at 10 Hz through [samples], which have no gap. Tick 0 is the first sample. */
internal class VelocityCurve(samples: List<Velocity>) {
    private val startSec = samples.first().t

    val sampleTicks: List<Int> = samples.map { (it.t - startSec) * TICKS_PER_SEC }
    val eastMs: DoubleArray = interpolateCatmullRom(samples.map { it.t }, samples.map { it.eastMs })
    val northMs: DoubleArray = interpolateCatmullRom(samples.map { it.t }, samples.map { it.northMs })
    val speedMs = DoubleArray(eastMs.size) { sqrt(eastMs[it] * eastMs[it] + northMs[it] * northMs[it]) }

    fun getTickTime(tick: Int): Double = startSec + tick.toDouble() / TICKS_PER_SEC
}

/** Returns one curve for each run of [samples] without a gap. */
internal fun interpolateVelocities(samples: List<Velocity>): List<VelocityCurve> {
    val runStarts = samples.indices.filter { it == 0 || samples[it].t - samples[it - 1].t > MAX_INTERPOLATION_GAP_SEC }
    return (runStarts + samples.size).zipWithNext { start, end -> VelocityCurve(samples.subList(start, end)) }
}

/** Cubic Hermite spline whose tangents are central differences, one-sided at both ends. */
private fun interpolateCatmullRom(times: List<Int>, values: List<Double>): DoubleArray {
    val result = DoubleArray((times.last() - times.first()) * TICKS_PER_SEC + 1)
    for (index in 0..<values.lastIndex) {
        val before = maxOf(index - 1, 0)
        val after = minOf(index + 2, values.lastIndex)
        val spanSec = times[index + 1] - times[index]
        val start = values[index]
        val end = values[index + 1]
        val startTangent = (end - values[before]) / (times[index + 1] - times[before]) * spanSec
        val endTangent = (values[after] - start) / (times[after] - times[index]) * spanSec
        val quadratic = 3 * (end - start) - 2 * startTangent - endTangent
        val cubic = 2 * (start - end) + startTangent + endTangent

        val firstTick = (times[index] - times.first()) * TICKS_PER_SEC
        val tickCount = spanSec * TICKS_PER_SEC
        for (tick in 0..<tickCount) {
            val fraction = tick.toDouble() / tickCount
            result[firstTick + tick] = start + fraction * (startTangent + fraction * (quadratic + fraction * cubic))
        }
    }
    result[result.lastIndex] = values.last()
    return result
}
