package app.mezzala.link

import org.junit.Rule
import org.junit.rules.TemporaryFolder
import java.io.File
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertFalse

private const val MATCH_ID = "0b9f6c1e-52d4-4b7a-9a53-7f1c2d3e4f50"
private const val RECORDING_JSON = """{"formatVersion":1}"""

class MatchInboxTest {
    @get:Rule
    val temporaryDirectory = TemporaryFolder()

    private val inbox by lazy { MatchInbox(File(temporaryDirectory.root, "inbox")) }
    private val asset = RecordingAsset.compress(RECORDING_JSON.toByteArray())

    private fun readInbox() = inbox.directory.listFiles().orEmpty().associate { it.name to it.readText() }

    @Test
    fun `stores an asset as plain JSON named by the match id`() {
        inbox.addMatch(MATCH_ID, asset.inputStream())

        assertEquals(mapOf("$MATCH_ID.json" to RECORDING_JSON), readInbox())
    }

    @Test
    fun `a second delivery gives one file`() {
        repeat(2) { inbox.addMatch(MATCH_ID, asset.inputStream()) }

        assertEquals(setOf("$MATCH_ID.json"), readInbox().keys)
    }

    @Test
    fun `an asset truncated at any byte leaves no file`() {
        for (byteCount in asset.indices) {
            assertFailsWith<IOException> { inbox.addMatch(MATCH_ID, asset.copyOf(byteCount).inputStream()) }
            assertEquals(emptyMap(), readInbox())
        }
    }

    @Test
    fun `a failed second delivery keeps the first file`() {
        inbox.addMatch(MATCH_ID, asset.inputStream())

        assertFailsWith<IOException> { inbox.addMatch(MATCH_ID, asset.copyOf(12).inputStream()) }

        assertEquals(mapOf("$MATCH_ID.json" to RECORDING_JSON), readInbox())
    }

    @Test
    fun `rejects an asset that inflates past the limit`() {
        val oversizedAsset = RecordingAsset.compress(ByteArray(RecordingAsset.MAX_RECORDING_BYTES + 1))

        assertFailsWith<IOException> { inbox.addMatch(MATCH_ID, oversizedAsset.inputStream()) }

        assertFalse(MATCH_ID in inbox)
    }

    @Test
    fun `rejects a match id that is not a UUID`() {
        assertFailsWith<IllegalArgumentException> { inbox.addMatch("../match", asset.inputStream()) }
    }
}
