package app.mezzala.core.transfer

import app.mezzala.core.recording.Gender
import app.mezzala.core.storage.FileStore
import app.mezzala.core.storage.attemptIo
import app.mezzala.core.storage.attemptServiceCall
import kotlinx.serialization.Serializable
import kotlinx.serialization.SerializationException
import kotlinx.serialization.json.Json

/** Keeps the phone's profile for launches at which Play services fails. The watch needs only its gender. */
internal class ProfileStore(private val store: FileStore, private val link: PhoneLink) {
    @Serializable
    private data class Profile(val gender: Gender)

    /** Null while the phone has no profile. */
    var gender: Gender? = null
        private set

    private val json = Json { ignoreUnknownKeys = true }

    suspend fun refreshProfile() {
        attemptIo("read the profile") {
            gender =
                gender ?: store.readFile(FILE_NAME)?.decodeToString()?.let(::decodeGender)
        }
        attemptServiceCall("refresh the profile") {
            link.getProfileJson()?.let { profileJson ->
                gender = decodeGender(profileJson)
                store.writeFile(FILE_NAME, profileJson.encodeToByteArray())
            }
        }
    }

    /** [profileJson] is a profile object, or `null` when the phone has cleared its profile. */
    private fun decodeGender(profileJson: String): Gender? = try {
        json.decodeFromString<Profile?>(profileJson)?.gender
    } catch (_: SerializationException) {
        null
    }

    private companion object {
        const val FILE_NAME = "profile.json"
    }
}
