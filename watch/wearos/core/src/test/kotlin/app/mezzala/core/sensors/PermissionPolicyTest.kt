package app.mezzala.core.sensors

import app.mezzala.core.support.ALL_DENIED
import app.mezzala.core.support.ALL_GRANTED
import kotlin.test.Test
import kotlin.test.assertEquals

class PermissionPolicyTest {
    private fun getRequestedNames(apiLevel: Int) =
        PermissionPolicy(apiLevel).runtimePermissions.map { it.removePrefix("android.permission.") }.toSet()

    @Test
    fun `Wear OS 3 requests location, body sensors and physical activity`() {
        assertEquals(
            setOf("ACCESS_FINE_LOCATION", "ACCESS_COARSE_LOCATION", "BODY_SENSORS", "ACTIVITY_RECOGNITION"),
            getRequestedNames(30),
        )
    }

    @Test
    fun `API level 33 adds notifications`() {
        assertEquals(getRequestedNames(32) + "POST_NOTIFICATIONS", getRequestedNames(33))
    }

    @Test
    fun `API level 36 replaces body sensors with the heart-rate permission`() {
        assertEquals(getRequestedNames(35) - "BODY_SENSORS" + "health.READ_HEART_RATE", getRequestedNames(36))
    }

    @Test
    fun `body sensors grant heart rate only up to API level 35`() {
        val results = listOf(35, 36).map { apiLevel ->
            PermissionPolicy(apiLevel).resolvePermissions { it.endsWith("BODY_SENSORS") }
        }

        assertEquals(listOf(true, false), results.map { it.health })
    }

    @Test
    fun `coarse location alone counts as denied`() {
        assertEquals(ALL_DENIED, PermissionPolicy(34).resolvePermissions { it.endsWith("ACCESS_COARSE_LOCATION") })
    }

    @Test
    fun `the health service type starts at API level 34`() {
        assertEquals(setOf(ServiceType.LOCATION), PermissionPolicy(33).getServiceTypes(ALL_GRANTED))
        assertEquals(ServiceType.entries.toSet(), PermissionPolicy(34).getServiceTypes(ALL_GRANTED))
    }

    @Test
    fun `the location service type needs the location permission`() {
        assertEquals(setOf(ServiceType.HEALTH), PermissionPolicy(34).getServiceTypes(ALL_DENIED))
    }
}
