package app.mezzala.core.support

import app.mezzala.core.metrics.IndoorReason
import app.mezzala.core.metrics.calculateFigures
import app.mezzala.core.recording.Recording
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.addJsonObject
import kotlinx.serialization.json.buildJsonObject
import kotlinx.serialization.json.put
import kotlinx.serialization.json.putJsonArray
import java.io.File
import java.util.zip.GZIPInputStream

private val INDOOR_REASON_NAMES =
    mapOf(
        IndoorReason.NO_POSITIONS to "noPositions",
        IndoorReason.POOR_ACCURACY to "poorAccuracy",
        IndoorReason.STATIONARY to "stationary",
    )

/** Returns the figures of this recording under the phone's field names. */
fun Recording.calculateFiguresJson(): JsonObject = with(calculateFigures()) {
    buildJsonObject {
        put("durationSec", durationSec)
        put("distanceM", movement.distanceM)
        put("topSpeedKmh", movement.topSpeedKmh)
        put("speedEstimated", movement.isSpeedEstimated)
        put("hsrCount", movement.hsrCount)
        put("hsrDistanceM", movement.hsrDistanceM)
        put("sprintCount", movement.sprintCount)
        put("accelCount", movement.accelCount)
        put("decelCount", movement.decelCount)
        put("directionChanges", movement.directionChanges)
        put("avgHr", heartRate?.avgHr)
        put("maxHr", heartRate?.maxHr)
        put("activeKcal", activeKcal)
        put("outdoorScore", outdoorScore)
        put("indoorScore", indoorScore)
        put("energyScore", energyScore)
        put("indoor", isIndoor)
        put("indoorReason", INDOOR_REASON_NAMES[indoorReason])
        putJsonArray("minuteStats") {
            minuteStats.forEachIndexed { index, row ->
                addJsonObject {
                    put("minute", index + 1)
                    put("distanceM", row.distanceM)
                    put("hsrM", row.hsrM)
                    put("sprints", row.sprints)
                    put("agility", row.agility)
                }
            }
        }
    }
}

/** Writes the input of scripts/compareWatchCore.ts. Arguments: OUTPUT_DIRECTORY [RECORDING.json.gz]... */
fun main(arguments: Array<String>) {
    val referenceJsonByName =
        arguments.drop(1).map(::File).associate { file ->
            file.name.removeSuffix(".json.gz") to GZIPInputStream(file.inputStream()).reader().use { it.readText() }
        }
    for ((name, json) in referenceJsonByName + ("replay" to replayOutdoorMatch().sentJson)) {
        val figures = Json.decodeFromString<Recording>(json).calculateFiguresJson()
        File(arguments.first(), "$name.recording.json").writeText(json)
        File(arguments.first(), "$name.figures.json").writeText(figures.toString())
    }
}
