package app.mezzala.core.transfer

/**
 * The watch's side of `DataLayerProtocol`. Every call works on the watch's local store, also while
 * the phone is unreachable. A failed call throws an `IOException`.
 */
interface PhoneLink {
    /** Returns null when no phone has written a profile. */
    suspend fun getProfileJson(): String?

    /** The matches that have reached the phone's inbox. */
    suspend fun getDeliveredMatchIds(): Set<String>

    /** The matches that the phone has committed to its database. */
    suspend fun getAcknowledgedMatchIds(): Set<String>

    suspend fun sendMatch(matchId: String, asset: ByteArray)

    /** Deletes the match's asset, receipt and acknowledgement. */
    suspend fun deleteMatchItems(matchId: String)
}
