package app.mezzala.core.support

import app.mezzala.core.WatchController
import app.mezzala.core.WatchEvent
import app.mezzala.core.recording.Recording
import app.mezzala.core.screens.LiveState
import app.mezzala.core.screens.StartState
import app.mezzala.core.screens.SummaryState
import app.mezzala.core.sensors.ExercisePhase
import app.mezzala.link.RecordingAsset
import kotlinx.coroutines.runBlocking
import kotlinx.serialization.json.Json
import java.io.ByteArrayOutputStream
import kotlin.test.assertIs

const val MALE_PROFILE = """{"displayName":"Sam","gender":"male"}"""

/** The interval at which Health Services delivers samples while the screen is off. */
const val SCREEN_OFF_BATCH_SEC = 150

/** The real controller on fake hardware. The stores and the fakes outlive [killProcess]. */
class TestWatch(profile: String? = MALE_PROFILE) {
    val clock = FakeClock()
    val hardware = FakeHardware()
    val exercise = FakeExerciseApi()
    val link = FakePhoneLink().also { it.profile = profile }
    val stateStore = MemoryStore()
    val outboxStore = MemoryStore()
    val player = SimulatedPlayer()
    var controller = createController()
        private set

    val screen get() = controller.screen.value
    val start get() = assertIs<StartState>(screen)
    val live get() = assertIs<LiveState>(screen)
    val summary get() = assertIs<SummaryState>(screen)

    /** The content of the only match that has been sent, as the phone's inbox receives it. */
    val sentJson: String
        get() {
            val output = ByteArrayOutputStream()
            RecordingAsset.decompress(link.assets.values.single().inputStream(), output)
            return output.toByteArray().decodeToString()
        }
    val sentRecording get() = Json.decodeFromString<Recording>(sentJson)

    /** Handles [event], and then the exercise updates that are pending or that it causes. */
    fun send(event: WatchEvent = WatchEvent.Tick) = runBlocking {
        controller.handle(event)
        while (exercise.pendingUpdates.isNotEmpty()) controller.handle(exercise.pendingUpdates.removeFirst())
    }

    fun openApp() = send(WatchEvent.ForegroundChanged(true))

    fun startMatch() {
        openApp()
        send(WatchEvent.Start)
    }

    fun endMatch() {
        send(WatchEvent.RequestEnd)
        send(WatchEvent.ConfirmPrompt)
    }

    /** Records a short match, closes its summary and returns its id. */
    fun recordMatch(): String {
        startMatch()
        play(5)
        endMatch()
        send(WatchEvent.CloseSummary)
        return link.assets.keys.last()
    }

    /** The player moves for [seconds]. The app runs only when a batch is delivered, every [batchSec]. */
    fun play(seconds: Int, batchSec: Int = 1) {
        for (second in 1..seconds) {
            clock.advance(1)
            exercise.measure(player.step(clock.bootMs))
            if (second % batchSec == 0) deliverBatch()
        }
    }

    fun playWithoutDelivery(seconds: Int) = play(seconds, batchSec = Int.MAX_VALUE)

    fun deliverBatch() {
        if (exercise.phase != ExercisePhase.ENDED) exercise.flush()
        send()
    }

    /** Time passes without any sample. */
    fun idle(seconds: Int) {
        clock.advance(seconds)
        send()
    }

    fun killProcess() {
        controller = createController()
    }

    /** Loses the process, the exercise and its undelivered samples, and restarts the boot clock. */
    fun reboot(downtimeSec: Int) {
        killProcess()
        exercise.finishExercise()
        exercise.pendingUpdates.clear()
        clock.advance(downtimeSec)
        clock.bootMs = 30_000
        clock.bootCount++
    }

    private fun createController() = WatchController(clock, hardware, exercise, link, stateStore, outboxStore)
}

/** Acceptance check 2: twenty minutes outdoors with the screen off, then End. */
fun replayOutdoorMatch() = TestWatch().apply {
    startMatch()
    send(WatchEvent.ForegroundChanged(false))
    play(20 * 60, SCREEN_OFF_BATCH_SEC)
    openApp()
    endMatch()
}
