package app.mezzala.core.metrics

import app.mezzala.core.recording.Recording
import app.mezzala.core.support.calculateFiguresJson
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonArray
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.double
import kotlinx.serialization.json.doubleOrNull
import kotlinx.serialization.json.jsonArray
import kotlinx.serialization.json.jsonObject
import kotlinx.serialization.json.jsonPrimitive
import org.junit.runner.RunWith
import org.junit.runners.Parameterized
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals

private const val DISTANCE_TOLERANCE_M = 0.05

@RunWith(Parameterized::class)
class ContractVectorsTest(private val vector: Vector) {
    @Serializable
    class Vector(val name: String, val reasoning: String, val recording: Recording, val expected: JsonObject) {
        override fun toString() = name
    }

    @Test
    fun `calculates the expected figures`() {
        assertMatches(vector.expected, vector.recording.calculateFiguresJson(), path = "figures")
    }

    /** An [expected] object may omit fields. A field whose name ends in M is in metres. */
    private fun assertMatches(expected: JsonElement, actual: JsonElement, path: String) {
        val message = "$path. ${vector.reasoning}"
        when (expected) {
            is JsonObject -> for ((field, value) in expected) {
                assertMatches(
                    value,
                    actual.jsonObject.getValue(field),
                    "$path.$field",
                )
            }

            is JsonArray -> {
                assertEquals(expected.size, actual.jsonArray.size, message)
                expected.forEachIndexed { index, value ->
                    assertMatches(value, actual.jsonArray[index], "$path[$index]")
                }
            }

            is JsonPrimitive -> {
                val expectedNumber = expected.doubleOrNull ?: return assertEquals(expected, actual, message)
                val tolerance = if (path.endsWith("M")) DISTANCE_TOLERANCE_M else 0.0
                assertEquals(expectedNumber, actual.jsonPrimitive.double, tolerance, message)
            }
        }
    }

    companion object {
        @JvmStatic
        @Parameterized.Parameters(name = "{0}")
        fun readVectors(): List<Vector> {
            val directory = File("../../../contracts/vectors")
            val files = checkNotNull(directory.listFiles()) { "${directory.absolutePath} is not a directory" }
            return files.sorted().flatMap { Json.decodeFromString<List<Vector>>(it.readText()) }
        }
    }
}
