package app.mezzala.core.transfer

import app.mezzala.core.recorder.MatchClock
import app.mezzala.core.recording.Recording
import app.mezzala.core.storage.FileStore
import app.mezzala.core.storage.attemptServiceCall
import app.mezzala.link.RecordingAsset

/** Holds one `<match id>.json.gz` per finished match until the phone acknowledges a durable write. */
internal class TransferQueue(private val store: FileStore, private val link: PhoneLink, private val clock: MatchClock) {
    private val matchIds by lazy {
        store.listFiles().filter { it.endsWith(FILE_SUFFIX) }.mapTo(mutableSetOf()) { it.removeSuffix(FILE_SUFFIX) }
    }
    private val deliveredIds = mutableSetOf<String>()
    private val nextSendBootMsById = mutableMapOf<String, Long>()

    /** The number of matches that are not known to have reached the phone. */
    val waitingCount: Int get() = matchIds.count { it !in deliveredIds }

    fun isDelivered(matchId: String): Boolean = matchId in deliveredIds

    fun enqueue(recording: Recording) {
        store.writeFile(recording.id + FILE_SUFFIX, RecordingAsset.compress(recording.encodeJson()))
        matchIds += recording.id
    }

    /** Deletes the acknowledged matches. A receipt does not prove a durable write, so that file stays. */
    suspend fun applyReplies() {
        attemptServiceCall("apply the phone's replies") {
            val acknowledgedIds = link.getAcknowledgedMatchIds()
            val receiptIds = link.getDeliveredMatchIds()
            deliveredIds += acknowledgedIds + receiptIds
            for (matchId in acknowledgedIds) {
                store.deleteFile(matchId + FILE_SUFFIX)
                matchIds -= matchId
            }
            for (matchId in acknowledgedIds + receiptIds - matchIds) link.deleteMatchItems(matchId)
        }
    }

    /** Sends new matches, and those whose transfer failed or whose acknowledgement was lost. */
    suspend fun sendDueMatches() {
        for (matchId in matchIds.filter { clock.bootMs >= nextSendBootMsById.getOrDefault(it, 0) }) {
            val isSent =
                attemptServiceCall("send match $matchId") {
                    store.readFile(matchId + FILE_SUFFIX)?.let { link.sendMatch(matchId, it) }
                }
            nextSendBootMsById[matchId] = clock.bootMs + if (isSent) RESEND_INTERVAL_MS else RETRY_INTERVAL_MS
        }
    }

    companion object {
        const val RESEND_INTERVAL_MS = 15 * 60_000L
        const val RETRY_INTERVAL_MS = 60_000L
        private const val FILE_SUFFIX = ".json.gz"
    }
}
