package app.mezzala.core

import kotlinx.coroutines.CompletableJob
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Job
import kotlinx.coroutines.channels.Channel
import kotlinx.coroutines.delay
import kotlinx.coroutines.launch

/** Passes events from any thread to [controller], one at a time and in order, and adds the ticks. */
class EventLoop(private val controller: WatchController, scope: CoroutineScope) {
    private val events = Channel<Pair<WatchEvent, CompletableJob>>(Channel.UNLIMITED)

    init {
        scope.launch {
            var tickTimer: Job? = null
            for ((event, completion) in events) {
                tickTimer?.cancel()
                controller.handle(event)
                completion.complete()
                tickTimer = controller.tickDelayMs?.let { delayMs -> launch { tickAfter(delayMs) } }
            }
        }
    }

    /** Returns a job that completes when [event] has been handled. */
    fun dispatch(event: WatchEvent): Job = Job().also { events.trySend(event to it) }

    private suspend fun tickAfter(delayMs: Long) {
        delay(delayMs)
        dispatch(WatchEvent.Tick)
    }
}
