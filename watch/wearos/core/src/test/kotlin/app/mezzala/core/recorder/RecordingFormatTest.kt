package app.mezzala.core.recorder

import app.mezzala.core.WatchEvent
import app.mezzala.core.recording.Gender
import app.mezzala.core.recording.HrSample
import app.mezzala.core.recording.Recording
import app.mezzala.core.recording.Sport
import app.mezzala.core.recording.TrackPoint
import app.mezzala.core.screens.Figure
import app.mezzala.core.sensors.LocationReading
import app.mezzala.core.sensors.ScalarReading
import app.mezzala.core.sensors.Sensor
import app.mezzala.core.sensors.SensorBatch
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class RecordingFormatTest {
    private val watch = TestWatch()

    private fun recordReadings(
        lat: Double = 48.0,
        bearingDeg: Double = 0.0,
        accuracyM: Double? = 4.0,
        speedMs: Double = 2.0,
        bpm: Double = 140.0,
    ): Recording {
        watch.startMatch()
        watch.clock.advance(1)
        val bootMs = watch.clock.bootMs
        watch.exercise.measure(
            SensorBatch(
                locations = listOf(LocationReading(bootMs, lat, 11.0, bearingDeg, accuracyM)),
                speeds = listOf(ScalarReading(bootMs, speedMs)),
                heartRates = listOf(ScalarReading(bootMs, bpm)),
            ),
        )
        watch.endMatch()
        return watch.sentRecording
    }

    private fun playAtThreeMetresPerSecond() {
        watch.player.constantSpeedMs = 3.0
        watch.startMatch()
        watch.play(101)
        watch.endMatch()
    }

    @Test
    fun `the header has the selected sport, the start time and the local offset`() {
        watch.send(WatchEvent.SelectSport(Sport.FUTSAL))

        watch.recordMatch()

        assertContains(
            watch.sentJson,
            """"sport":"futsal","gender":"male","startedAt":"2026-10-15T17:00:00Z","utcOffsetMin":120,""",
        )
    }

    @Test
    fun `the gender is the one at the start of the match`() {
        watch.startMatch()

        watch.link.profile = """{"displayName":"Sam","gender":"female"}"""
        watch.send(WatchEvent.LinkChanged)
        watch.endMatch()

        assertEquals(Gender.MALE, watch.sentRecording.gender)
    }

    @Test
    fun `values are rounded to the precision of the format`() {
        val recording =
            recordReadings(lat = -33.12345678, bearingDeg = 359.6, accuracyM = 4.25, speedMs = 3.456, bpm = 142.5)

        assertEquals(TrackPoint(1, -33.1234568, 11.0, 3.46, 0.0, 4.3), recording.trackPoints.single())
        assertEquals(HrSample(1, 143), recording.hrSamples.single())
    }

    @Test
    fun `a missing speed, bearing or accuracy is an explicit null`() {
        recordReadings(bearingDeg = Double.NaN, accuracyM = null, speedMs = Double.NaN)

        assertContains(watch.sentJson, """"speedMs":null,"courseDeg":null,"hAccM":null""")
    }

    @Test
    fun `an inaccurate point is recorded`() {
        assertEquals(35.0, recordReadings(accuracyM = 35.0).trackPoints.single().hAccM)
    }

    @Test
    fun `an infinite accuracy radius stays inaccurate within the limit of the schema`() {
        assertEquals(1e6, recordReadings(accuracyM = Double.POSITIVE_INFINITY).trackPoints.single().hAccM)
    }

    @Test
    fun `a non-finite position is omitted`() {
        assertEquals(emptyList(), recordReadings(lat = Double.NaN).trackPoints)
    }

    @Test
    fun `a heart rate without skin contact is omitted`() {
        assertEquals(emptyList(), recordReadings(bpm = 0.0).hrSamples)
    }

    @Test
    fun `a watch without a speed sensor derives the speed from positions`() {
        watch.exercise.supportedSensors -= Sensor.SPEED

        playAtThreeMetresPerSecond()

        assertEquals(Figure("10.8", "km/h est."), watch.summary.totals[1])
    }

    @Test
    fun `a watch that reports no accuracy keeps its route`() {
        watch.player.accuracyM = null

        playAtThreeMetresPerSecond()

        assertEquals(Figure("0.30", "km"), watch.summary.totals[0])
    }
}
