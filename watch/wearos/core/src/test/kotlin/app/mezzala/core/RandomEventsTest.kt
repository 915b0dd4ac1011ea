package app.mezzala.core

import app.mezzala.core.screens.SummaryState
import app.mezzala.core.sensors.ExercisePhase
import app.mezzala.core.support.TestWatch
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

private const val SEED_COUNT = 100
private const val STEP_COUNT = 30

/** Properties of a match that meets a random sequence of controls, failures and restarts. */
class RandomEventsTest {
    private fun forEachMatch(check: (watch: TestWatch, message: String) -> Unit) {
        for (seed in 1..SEED_COUNT) {
            val random = Random(seed)
            val watch = TestWatch().apply { startMatch() }
            repeat(STEP_COUNT) { if (watch.link.assets.isEmpty()) watch.applyRandomStep(random) }
            watch.exercise.isFailing = false
            watch.endMatch()
            watch.idle(ActiveMatch.LAST_BATCH_TIMEOUT_SEC)
            check(watch, "seed $seed")
        }
    }

    private fun TestWatch.applyRandomStep(random: Random) {
        when (random.nextInt(10)) {
            0 -> send(WatchEvent.Pause)

            1, 2 -> send(WatchEvent.Resume)

            3 -> clock.wallMs += random.nextLong(-600_000, 600_000)

            4 -> exercise.isFailing = random.nextInt(3) == 0

            5 -> {
                killProcess()
                openApp()
            }

            6 -> {
                reboot(downtimeSec = random.nextInt(300))
                openApp()
            }

            else -> play(random.nextInt(40), batchSec = random.nextInt(1, 30))
        }
    }

    @Test
    fun `samples ascend within the match and outside its pauses`() = forEachMatch { watch, message ->
        val recording = watch.sentRecording
        for (times in listOf(recording.trackPoints.map { it.t }, recording.hrSamples.map { it.t })) {
            val expectedTimes = times.filter { t ->
                t in 0..recording.elapsedSec &&
                    recording.pauses.none { it.strictlyContains(t) }
            }
            assertEquals(expectedTimes.distinct().sorted(), times, message)
        }
    }

    @Test
    fun `pauses ascend within the match`() = forEachMatch { watch, message ->
        val recording = watch.sentRecording
        val bounds = listOf(0) + recording.pauses.flatMap { listOf(it.startSec, it.endSec) } + recording.elapsedSec
        assertEquals(bounds.sorted(), bounds, message)
    }

    @Test
    fun `the exercise and the foreground service end with the match`() = forEachMatch { watch, message ->
        assertTrue(watch.screen is SummaryState, message)
        assertEquals(ExercisePhase.ENDED, watch.exercise.phase, message)
        assertNull(watch.hardware.ongoingMatches.last(), message)
    }
}
