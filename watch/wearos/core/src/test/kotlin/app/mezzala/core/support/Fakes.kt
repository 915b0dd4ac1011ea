package app.mezzala.core.support

import app.mezzala.core.Haptic
import app.mezzala.core.OngoingMatch
import app.mezzala.core.WatchHardware
import app.mezzala.core.recorder.MatchClock
import app.mezzala.core.sensors.Permissions
import app.mezzala.core.storage.FileStore
import app.mezzala.core.transfer.PhoneLink
import java.io.ByteArrayOutputStream
import java.io.IOException
import java.time.Instant

val ALL_GRANTED = Permissions(location = true, health = true, activity = true)
val ALL_DENIED = Permissions(location = false, health = false, activity = false)

class FakeClock : MatchClock {
    override var wallMs = Instant.parse("2026-10-15T17:00:00Z").toEpochMilli()
    override var bootMs = 86_400_000L
    override var bootCount = 1
    override val utcOffsetMin = 120

    fun advance(seconds: Int) {
        wallMs += seconds * 1000L
        bootMs += seconds * 1000L
    }
}

class FakeHardware : WatchHardware {
    override var permissions = ALL_GRANTED
    val haptics = mutableListOf<Haptic>()
    val ongoingMatches = mutableListOf<OngoingMatch?>()

    override fun setOngoingMatch(match: OngoingMatch?) {
        ongoingMatches += match
    }

    override fun playHaptic(haptic: Haptic) {
        haptics += haptic
    }
}

class MemoryStore : FileStore {
    private val files = sortedMapOf<String, ByteArrayOutputStream>()
    var isFull = false
    var isUnreadable = false

    override fun listFiles() = files.keys.toList()

    override fun readFile(name: String) =
        if (isUnreadable) throw IOException("I/O error") else files[name]?.toByteArray()

    override fun writeFile(name: String, bytes: ByteArray) {
        if (isFull) throw IOException("No space left")
        files[name] = ByteArrayOutputStream().apply { write(bytes) }
    }

    /** A full store keeps half of the bytes before it fails, as a real partial write can. */
    override fun writeTail(name: String, offset: Long, bytes: ByteArray) {
        val file = files.getOrPut(name, ::ByteArrayOutputStream)
        if (file.size() > offset) {
            val head = file.toByteArray().copyOf(offset.toInt())
            file.reset()
            file.write(head)
        }
        file.write(bytes, 0, if (isFull) bytes.size / 2 else bytes.size)
        if (isFull) throw IOException("No space left")
    }

    override fun deleteFile(name: String) {
        files -= name
    }
}

class FakePhoneLink : PhoneLink {
    var profile: String? = null
    var isFailing = false
    var callCount = 0
    var sendCount = 0
    val assets = mutableMapOf<String, ByteArray>()
    val receipts = mutableSetOf<String>()
    val acknowledgements = mutableSetOf<String>()

    override suspend fun getProfileJson() = respond { profile }

    override suspend fun getDeliveredMatchIds() = respond { receipts.toSet() }

    override suspend fun getAcknowledgedMatchIds() = respond { acknowledgements.toSet() }

    override suspend fun sendMatch(matchId: String, asset: ByteArray) = respond {
        sendCount++
        assets[matchId] = asset
    }

    override suspend fun deleteMatchItems(matchId: String) = respond {
        assets -= matchId
        receipts -= matchId
        acknowledgements -= matchId
    }

    private fun <Value> respond(getResult: () -> Value): Value {
        callCount++
        return if (isFailing) throw IOException("Play services is unavailable") else getResult()
    }
}
