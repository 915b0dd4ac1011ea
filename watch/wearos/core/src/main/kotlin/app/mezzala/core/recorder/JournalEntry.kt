package app.mezzala.core.recorder

import app.mezzala.core.recording.Gender
import app.mezzala.core.recording.Sport
import app.mezzala.core.sensors.Permissions
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** What is fixed when a match starts. */
@Serializable
internal data class MatchHeader(
    val id: String,
    val sport: Sport,
    val gender: Gender,
    val startedAtMs: Long,
    val utcOffsetMin: Int,
    val permissions: Permissions,
)

/** The readings of the clocks at elapsed time 0. */
@Serializable
internal data class ClockOrigin(val wallMs: Long, val bootMs: Long, val bootCount: Int)

/** One line of the journal. `t` is in elapsed seconds, and values have the format's precision. */
@Serializable
internal sealed interface JournalEntry {
    @Serializable
    @SerialName("start")
    data class Start(val header: MatchHeader, val origin: ClockOrigin) : JournalEntry

    @Serializable
    @SerialName("position")
    data class Position(
        val elapsedMs: Long,
        val lat: Double,
        val lon: Double,
        val courseDeg: Double?,
        val hAccM: Double?,
    ) : JournalEntry

    @Serializable
    @SerialName("speed")
    data class Speed(val elapsedMs: Long, val speedMs: Double) : JournalEntry

    @Serializable
    @SerialName("heartRate")
    data class HeartRate(val elapsedMs: Long, val bpm: Int) : JournalEntry

    @Serializable
    @SerialName("energy")
    data class Energy(val totalKcal: Double) : JournalEntry

    /** The exercise was lost, so the next [Energy] total counts from zero again. */
    @Serializable
    @SerialName("energyReset")
    data object EnergyReset : JournalEntry

    @Serializable
    @SerialName("pause")
    data class Pause(val t: Int) : JournalEntry

    @Serializable
    @SerialName("resume")
    data class Resume(val t: Int) : JournalEntry

    /** Proves that the app ran at [t], and holds the origin by the current clocks. */
    @Serializable
    @SerialName("checkpoint")
    data class Checkpoint(val t: Int, val origin: ClockOrigin) : JournalEntry

    @Serializable
    @SerialName("end")
    data class End(val t: Int) : JournalEntry
}
