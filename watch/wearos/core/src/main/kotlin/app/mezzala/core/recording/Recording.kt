package app.mezzala.core.recording

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json

@Serializable
enum class Sport {
    @SerialName("football")
    FOOTBALL,

    @SerialName("futsal")
    FUTSAL,
}

@Serializable
enum class Gender {
    @SerialName("male")
    MALE,

    @SerialName("female")
    FEMALE,
}

/** Elapsed seconds from the start of the recording. */
@Serializable
data class Interval(val startSec: Int, val endSec: Int) {
    val durationSec: Int get() = endSec - startSec

    fun strictlyContains(t: Int): Boolean = t > startSec && t < endSec
}

@Serializable
data class TrackPoint(
    val t: Int,
    val lat: Double,
    val lon: Double,
    val speedMs: Double?,
    val courseDeg: Double?,
    val hAccM: Double?,
)

@Serializable
data class HrSample(val t: Int, val bpm: Int)

/** The file that the phone receives. See contracts/recording.schema.json. */
@Serializable
data class Recording(
    val formatVersion: Int,
    val id: String,
    val sport: Sport,
    val gender: Gender,
    val startedAt: String,
    val utcOffsetMin: Int,
    val elapsedSec: Int,
    val pauses: List<Interval>,
    val locationGranted: Boolean,
    val healthGranted: Boolean,
    val activeKcal: Double?,
    val trackPoints: List<TrackPoint>,
    val hrSamples: List<HrSample>,
) {
    fun encodeJson(): ByteArray = Json.encodeToString(this).encodeToByteArray()

    companion object {
        const val FORMAT_VERSION = 1
        const val MAX_ELAPSED_SEC = 12 * 3600
        const val MAX_ACTIVE_KCAL = 50_000.0
    }
}
