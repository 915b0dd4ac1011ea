package app.mezzala.core.recorder

import app.mezzala.core.ActiveMatch
import app.mezzala.core.WatchEvent
import app.mezzala.core.recording.Interval
import app.mezzala.core.screens.Screen
import app.mezzala.core.sensors.ExercisePhase
import app.mezzala.core.sensors.LocationReading
import app.mezzala.core.sensors.ScalarReading
import app.mezzala.core.sensors.SensorBatch
import app.mezzala.core.support.SCREEN_OFF_BATCH_SEC
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals

class BatchingTest {
    private val watch = TestWatch().apply { startMatch() }
    private val originBootMs = watch.clock.bootMs

    private fun createLocation(elapsedMs: Int) = LocationReading(originBootMs + elapsedMs, 48.0, 11.0, 0.0, 4.0)

    private fun sendBatch(batch: SensorBatch) = watch.send(WatchEvent.ExerciseUpdated(ExercisePhase.IN_PROGRESS, batch))

    private fun recordLocationSeconds(vararg elapsedMs: Int): List<Int> {
        watch.clock.advance(10)
        sendBatch(SensorBatch(locations = elapsedMs.map(::createLocation)))
        watch.endMatch()
        return watch.sentRecording.trackPoints.map { it.t }
    }

    @Test
    fun `batches of 150 s give the same samples as immediate delivery`() {
        val immediateWatch = TestWatch().apply { startMatch() }

        immediateWatch.play(400)
        immediateWatch.endMatch()
        watch.play(400, SCREEN_OFF_BATCH_SEC)
        watch.endMatch()

        assertEquals(immediateWatch.sentRecording.copy(id = ""), watch.sentRecording.copy(id = ""))
    }

    @Test
    fun `a batch that spans a pause keeps the samples on both sides and none inside`() {
        watch.playWithoutDelivery(40)
        watch.send(WatchEvent.Pause)
        watch.playWithoutDelivery(60)
        watch.send(WatchEvent.Resume)
        watch.playWithoutDelivery(50)
        watch.endMatch()

        assertEquals(listOf(Interval(40, 100)), watch.sentRecording.pauses)
        assertEquals((1..40) + (100..150), watch.sentRecording.trackPoints.map { it.t })
    }

    @Test
    fun `a batch that arrives during a pause keeps the samples from before it`() {
        watch.playWithoutDelivery(40)
        watch.send(WatchEvent.Pause)
        watch.play(60, batchSec = 60)
        watch.endMatch()

        assertEquals((1..40).toList(), watch.sentRecording.hrSamples.map { it.t })
    }

    @Test
    fun `the match is not saved before the last batch`() {
        watch.exercise.isEndImmediate = false
        watch.playWithoutDelivery(100)

        watch.endMatch()

        assertEquals(Screen.Saving, watch.screen)
        assertEquals(emptyList(), watch.outboxStore.listFiles())
    }

    @Test
    fun `a last batch after End adds the samples up to End and none after it`() {
        watch.exercise.isEndImmediate = false
        watch.playWithoutDelivery(100)
        watch.endMatch()

        watch.playWithoutDelivery(5)
        watch.exercise.finishExercise()
        watch.send()

        assertEquals((1..100).toList(), watch.sentRecording.trackPoints.map { it.t })
    }

    @Test
    fun `the match is saved when the last batch never arrives`() {
        watch.exercise.isEndImmediate = false
        watch.play(100)
        watch.endMatch()

        watch.idle(ActiveMatch.LAST_BATCH_TIMEOUT_SEC)

        assertEquals(100, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `a speed that arrives in a later batch than its position is merged with it`() {
        watch.clock.advance(10)

        sendBatch(SensorBatch(locations = listOf(createLocation(1000), createLocation(2000))))
        sendBatch(SensorBatch(speeds = listOf(ScalarReading(originBootMs + 2200, 3.5))))
        watch.endMatch()

        assertEquals(listOf(null, 3.5), watch.sentRecording.trackPoints.map { it.speedMs })
    }

    @Test
    fun `an unsorted batch is recorded in order`() {
        assertEquals(listOf(1, 2, 3), recordLocationSeconds(3000, 1000, 2000))
    }

    @Test
    fun `a stream that jitters around half a second fills every second once`() {
        assertEquals(listOf(1, 2, 3, 4, 5), recordLocationSeconds(1490, 2510, 3490, 4510, 5490))
    }

    @Test
    fun `a stream of 2 Hz gives one sample a second`() {
        assertEquals(listOf(1, 2, 3), recordLocationSeconds(1000, 1500, 2000, 2500, 3000))
    }

    @Test
    fun `a repeated sample is recorded once`() {
        assertEquals(listOf(1), recordLocationSeconds(1400, 1400))
    }

    @Test
    fun `a sample from the warm-up is ignored`() {
        assertEquals(listOf(2), recordLocationSeconds(-300, 2000))
    }

    @Test
    fun `a sample dated in the future does not block its stream`() {
        watch.clock.advance(10)
        sendBatch(SensorBatch(locations = listOf(createLocation(3_600_000))))

        assertEquals(listOf(5), recordLocationSeconds(5000))
    }
}
