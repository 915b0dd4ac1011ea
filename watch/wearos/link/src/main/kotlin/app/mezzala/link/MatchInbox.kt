package app.mezzala.link

import java.io.File
import java.io.InputStream

/** The phone's directory of `<match id>.json` files, which JavaScript imports and then deletes. */
class MatchInbox(val directory: File) {
    operator fun contains(matchId: String): Boolean = getFile(matchId).exists()

    /** Decompresses [asset] into the inbox. The file becomes visible only when it is complete. */
    @Synchronized
    fun addMatch(matchId: String, asset: InputStream) {
        getFile(matchId).writeAtomically { output -> RecordingAsset.decompress(asset, output) }
    }

    private fun getFile(matchId: String): File {
        require(DataLayerProtocol.isMatchId(matchId)) { "matchId must be a lowercase UUID, but is \"$matchId\"" }
        return File(directory, "$matchId.json")
    }
}
