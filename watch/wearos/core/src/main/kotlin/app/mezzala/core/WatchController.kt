package app.mezzala.core

import app.mezzala.core.metrics.MatchFigures
import app.mezzala.core.metrics.calculateFigures
import app.mezzala.core.recorder.Journal
import app.mezzala.core.recorder.MatchClock
import app.mezzala.core.recorder.MatchHeader
import app.mezzala.core.recorder.Phase
import app.mezzala.core.recorder.Recorder
import app.mezzala.core.recording.Recording
import app.mezzala.core.recording.Sport
import app.mezzala.core.screens.Delivery
import app.mezzala.core.screens.Screen
import app.mezzala.core.screens.StartState
import app.mezzala.core.screens.createLiveState
import app.mezzala.core.screens.createSummaryState
import app.mezzala.core.sensors.ExerciseApi
import app.mezzala.core.sensors.ExerciseDriver
import app.mezzala.core.sensors.SensorMode
import app.mezzala.core.sensors.SensorStatus
import app.mezzala.core.storage.FileStore
import app.mezzala.core.storage.attemptIo
import app.mezzala.core.transfer.PhoneLink
import app.mezzala.core.transfer.ProfileStore
import app.mezzala.core.transfer.TransferQueue
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import java.util.UUID

/** The whole watch app without its views and adapters: events in, [screen] out. [EventLoop] serializes calls. */
class WatchController(
    private val clock: MatchClock,
    private val hardware: WatchHardware,
    exerciseApi: ExerciseApi,
    link: PhoneLink,
    stateStore: FileStore,
    outboxStore: FileStore,
) {
    private class EndedMatch(val recording: Recording, val figures: MatchFigures, var isSaved: Boolean)

    private val journal = Journal(stateStore)
    private val profile = ProfileStore(stateStore, link)
    private val queue = TransferQueue(outboxStore, link, clock)
    private val driver = ExerciseDriver(exerciseApi, clock)
    private val sensorStatus = SensorStatus(clock)
    private val currentScreen = MutableStateFlow<Screen>(Screen.Loading)

    private var activeMatch: ActiveMatch? = null
    private var endedMatch: EndedMatch? = null
    private var ongoingMatch: OngoingMatch? = null
    private var sport = Sport.FOOTBALL
    private var isForeground = false
    private var isJournalChecked = false
    private var hasStorageFailure = false

    val screen: StateFlow<Screen> get() = currentScreen

    /** The wait until the next [WatchEvent.Tick], aligned with the match timer. Null while nothing depends on time. */
    val tickDelayMs: Long?
        get() = activeMatch?.let { 1000 - it.recorder.elapsedMs % 1000 } ?: 1000L.takeIf { isForeground }

    suspend fun handle(event: WatchEvent) {
        applyEvent(event)
        activeMatch?.update()?.let(hardware::playHaptic)
        finishEndedMatch()
        // System services can be slow, so the screen reacts before they are called.
        currentScreen.value = createScreen()
        // The service may have been refused in the background, or be running without a match.
        updateSystemServices(isForced = event is WatchEvent.ForegroundChanged || event == WatchEvent.ServiceRestarted)
        currentScreen.value = createScreen()
    }

    private suspend fun applyEvent(event: WatchEvent) {
        val match = activeMatch
        when (event) {
            is WatchEvent.SelectSport -> sport = event.sport
            WatchEvent.Start -> startMatch()
            WatchEvent.Pause -> match?.recorder?.pause()
            WatchEvent.Resume -> match?.recorder?.resume()
            WatchEvent.RequestEnd -> match?.prompts?.requestEnd()
            WatchEvent.ConfirmPrompt -> if (match?.prompts?.prompt != null) match.recorder.end()
            WatchEvent.DismissPrompt -> match?.prompts?.dismissPrompt()
            WatchEvent.CloseSummary -> closeSummary()
            WatchEvent.Tick -> Unit
            is WatchEvent.ForegroundChanged -> setForeground(event.isForeground)
            WatchEvent.ServiceRestarted -> recoverMatch()
            is WatchEvent.ExerciseUpdated -> applyExerciseUpdate(event)
            is WatchEvent.GpsAvailabilityChanged -> sensorStatus.gpsAvailability = event.availability
            WatchEvent.LinkChanged -> readLink()
        }
    }

    /** A foreground service cannot start in the background, so a launch by the phone leaves the journal alone. */
    private suspend fun setForeground(isForeground: Boolean) {
        this.isForeground = isForeground
        if (!isForeground) return
        recoverMatch()
        // Every wrist raise arrives here, and a slow Data Layer must not delay Pause or End.
        if (activeMatch == null) readLink()
    }

    private suspend fun readLink() {
        profile.refreshProfile()
        queue.applyReplies()
    }

    private fun applyExerciseUpdate(update: WatchEvent.ExerciseUpdated) {
        sensorStatus.addBatch(update.batch)
        activeMatch?.recorder?.addBatch(update.batch)
        if (driver.applyPhase(update.phase)) activeMatch?.recorder?.end()
    }

    private suspend fun recoverMatch() {
        if (isJournalChecked) return
        val owner = driver.adoptExercise()
        isJournalChecked =
            attemptIo("read the journal") { activeMatch = Recorder.recover(journal, clock, owner)?.let(::ActiveMatch) }
        hasStorageFailure = !isJournalChecked
    }

    private suspend fun startMatch() {
        // Starting replaces the journal, so one that could not be read blocks it.
        recoverMatch()
        if (!isJournalChecked || activeMatch != null || endedMatch != null) return
        val gender = profile.gender ?: return
        val header =
            MatchHeader(
                UUID.randomUUID().toString(),
                sport,
                gender,
                clock.wallMs,
                clock.utcOffsetMin,
                hardware.permissions,
            )
        hasStorageFailure =
            !attemptIo("create the journal") { activeMatch = ActiveMatch(Recorder.start(header, journal, clock)) }
        hardware.playHaptic(if (hasStorageFailure) Haptic.FAILURE else Haptic.START)
    }

    private fun finishEndedMatch() {
        val match = activeMatch ?: return
        val phase = match.recorder.phase as? Phase.Ended ?: return
        if (driver.isExerciseRunning && !match.isLastBatchOverdue) return
        val recording = match.recorder.log.createRecording(phase.elapsedSec)
        val isSaved = saveRecording(recording)
        endedMatch = EndedMatch(recording, recording.calculateFigures(), isSaved)
        activeMatch = null
        hardware.playHaptic(if (isSaved) Haptic.END else Haptic.FAILURE)
    }

    private fun saveRecording(recording: Recording): Boolean {
        if (!attemptIo("queue match ${recording.id}") { queue.enqueue(recording) }) return false
        // A journal that survives is queued again under the same id, which the phone stores once.
        attemptIo("delete the journal") { journal.delete() }
        return true
    }

    private suspend fun closeSummary() {
        val match = endedMatch ?: return
        when {
            match.isSaved -> endedMatch = null
            saveRecording(match.recording) -> match.isSaved = true
            else -> hardware.playHaptic(Haptic.FAILURE)
        }
        // A process that began with a recovered match has not read the profile yet.
        readLink()
    }

    /** The foreground service starts before the exercise, and stops after the match has been sent. */
    private suspend fun updateSystemServices(isForced: Boolean) {
        val match = activeMatch
        if (match == null) queue.sendDueMatches()
        if (isForced || match?.ongoingMatch != ongoingMatch) {
            ongoingMatch = match?.ongoingMatch
            hardware.setOngoingMatch(ongoingMatch)
        }
        val mode = match?.sensorMode ?: if (isForeground && endedMatch == null) SensorMode.PREVIEW else SensorMode.OFF
        if (mode == SensorMode.OFF) sensorStatus.resetGps()
        driver.applyMode(mode, hardware.permissions)
    }

    private fun createScreen(): Screen {
        val permissions = hardware.permissions
        val gps = sensorStatus.getGpsState(permissions)
        activeMatch?.let { match ->
            if (match.recorder.phase is Phase.Ended) return Screen.Saving
            return createLiveState(match.recorder, match.prompts.prompt, gps, driver.hasFailure)
        }
        endedMatch?.let { return createSummaryState(it.figures, it.recording.locationGranted, getDelivery(it)) }
        if (!isJournalChecked && !hasStorageFailure) return Screen.Loading
        return StartState(
            sport = sport,
            gps = gps,
            bpm = sensorStatus.bpm,
            permissions = permissions,
            hasProfile = profile.gender != null,
            hasStorageFailure = hasStorageFailure,
            hasSensorFailure = driver.hasFailure,
            isOtherAppExercising = driver.isOtherAppExercising,
            waitingMatchCount = queue.waitingCount,
        )
    }

    private fun getDelivery(match: EndedMatch): Delivery = when {
        !match.isSaved -> Delivery.UNSAVED
        queue.isDelivered(match.recording.id) -> Delivery.SENT
        else -> Delivery.QUEUED
    }
}
