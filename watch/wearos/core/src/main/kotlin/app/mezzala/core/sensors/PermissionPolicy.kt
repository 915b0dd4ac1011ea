package app.mezzala.core.sensors

import kotlinx.serialization.Serializable

/** [health] is the heart-rate permission. [activity] is "Physical activity", which speed and calories need. */
@Serializable
data class Permissions(val location: Boolean, val health: Boolean, val activity: Boolean)

enum class ServiceType { HEALTH, LOCATION }

/** Decides which permissions and foreground service types apply at [apiLevel]. */
class PermissionPolicy(private val apiLevel: Int) {
    private val heartRatePermission = if (apiLevel >= 36) READ_HEART_RATE else BODY_SENSORS

    /** Android 12 ignores a request for fine location unless it includes coarse location. */
    val runtimePermissions: List<String> =
        listOfNotNull(
            ACCESS_FINE_LOCATION,
            ACCESS_COARSE_LOCATION,
            heartRatePermission,
            ACTIVITY_RECOGNITION,
            POST_NOTIFICATIONS.takeIf { apiLevel >= 33 },
        )

    /** Health Services provides no position with coarse location alone. */
    fun resolvePermissions(isGranted: (String) -> Boolean): Permissions = Permissions(
        location = isGranted(ACCESS_FINE_LOCATION),
        health = isGranted(heartRatePermission),
        activity = isGranted(ACTIVITY_RECOGNITION),
    )

    /** The manifest's HIGH_SAMPLING_RATE_SENSORS permits the health type when everything is denied. */
    fun getServiceTypes(permissions: Permissions): Set<ServiceType> = setOfNotNull(
        ServiceType.HEALTH.takeIf { apiLevel >= 34 },
        ServiceType.LOCATION.takeIf { permissions.location },
    )

    private companion object {
        const val ACCESS_FINE_LOCATION = "android.permission.ACCESS_FINE_LOCATION"
        const val ACCESS_COARSE_LOCATION = "android.permission.ACCESS_COARSE_LOCATION"
        const val BODY_SENSORS = "android.permission.BODY_SENSORS"
        const val READ_HEART_RATE = "android.permission.health.READ_HEART_RATE"
        const val ACTIVITY_RECOGNITION = "android.permission.ACTIVITY_RECOGNITION"
        const val POST_NOTIFICATIONS = "android.permission.POST_NOTIFICATIONS"
    }
}
