package app.mezzala.core.storage

import kotlinx.coroutines.withTimeoutOrNull
import java.io.IOException
import java.util.logging.Level
import java.util.logging.Logger

/** Events are handled one at a time, so a system service that never answers must not block them. */
private const val SERVICE_CALL_TIMEOUT_MS = 10_000L

internal val logger: Logger = Logger.getLogger("Mezzala")

/** Runs [operation] and returns false, after logging [description], if it throws an [IOException]. */
internal inline fun attemptIo(description: String, operation: () -> Unit): Boolean = try {
    operation()
    true
} catch (error: IOException) {
    logger.log(Level.WARNING, "Failed to $description", error)
    false
}

/** Like [attemptIo], for calls to a system service. A timeout is a failure too. */
internal suspend fun attemptServiceCall(description: String, operation: suspend () -> Unit): Boolean =
    attemptIo(description) {
        withTimeoutOrNull(SERVICE_CALL_TIMEOUT_MS) { operation() }
            ?: throw IOException("No answer within $SERVICE_CALL_TIMEOUT_MS ms")
    }
