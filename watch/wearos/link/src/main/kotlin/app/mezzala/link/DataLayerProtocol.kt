package app.mezzala.link

/**
 * The data items that the watch and the phone exchange:
 * - `/profile`, written by the phone.
 * - `/match/<id>`, written by the watch, with the gzipped recording as an asset.
 * - `/receipt/<id>`, written by the phone when the match is in its inbox.
 * - `/acknowledgement/<id>`, written by the phone after it has committed the match.
 *
 * The watch deletes the three items of a match after it has deleted its own copy.
 */
object DataLayerProtocol {
    const val WATCH_CAPABILITY = "mezzala_watch"

    const val PROFILE_PATH = "/profile"
    const val MATCH_PATH_PREFIX = "/match/"
    const val RECEIPT_PATH_PREFIX = "/receipt/"
    const val ACKNOWLEDGEMENT_PATH_PREFIX = "/acknowledgement/"

    const val PROFILE_KEY = "profile"
    const val RECORDING_KEY = "recording"

    /** Every item carries its write time, because rewriting identical content raises no event. */
    const val WRITTEN_AT_KEY = "writtenAtMs"

    private val matchIdPattern = Regex("[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

    fun isMatchId(value: String): Boolean = matchIdPattern.matches(value)

    /** Returns the match id that follows [prefix] in [path], or null if there is none. */
    fun parseMatchId(path: String, prefix: String): String? =
        if (path.startsWith(prefix)) path.removePrefix(prefix).takeIf(::isMatchId) else null
}
