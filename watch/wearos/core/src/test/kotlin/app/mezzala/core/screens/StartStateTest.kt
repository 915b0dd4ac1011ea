package app.mezzala.core.screens

import app.mezzala.core.WatchEvent
import app.mezzala.core.sensors.GpsAvailability
import app.mezzala.core.sensors.GpsState
import app.mezzala.core.support.ALL_DENIED
import app.mezzala.core.support.ALL_GRANTED
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

class StartStateTest {
    private val watch = TestWatch().apply { openApp() }

    private fun acquireGps(availability: GpsAvailability = GpsAvailability.ACQUIRED) {
        watch.send(WatchEvent.GpsAvailabilityChanged(availability))
        watch.play(1)
    }

    @Test
    fun `Start works before a GPS fix, with a warning`() {
        assertTrue(watch.start.canStart)
        assertEquals("You can start. Distance counts once GPS is ready", watch.start.warning)
    }

    @Test
    fun `shows GPS and heart rate once the sensors are ready`() {
        acquireGps()

        assertEquals(GpsState.READY, watch.start.gps)
        assertEquals("150", watch.start.heartRate)
        assertNull(watch.start.warning)
    }

    @Test
    fun `a fix above 20 m is weak`() {
        watch.player.accuracyM = 20.1

        acquireGps()

        assertEquals(GpsState.WEAK, watch.start.gps)
    }

    @Test
    fun `warns when the positions come from the phone`() {
        acquireGps(GpsAvailability.TETHERED)

        assertContains(assertNotNull(watch.start.warning), "Using your phone’s GPS")
    }

    @Test
    fun `an old heart rate is not shown`() {
        acquireGps()

        watch.idle(16)

        assertEquals("--", watch.start.heartRate)
    }

    @Test
    fun `each denied permission says what will be missing`() {
        val expectedWarnings =
            mapOf(
                ALL_GRANTED.copy(location = false) to "Location is off. No distance or speed",
                ALL_GRANTED.copy(health = false) to "Health is off. No heart rate or calories",
                ALL_GRANTED.copy(activity = false) to "Physical activity is off. Speed is estimated",
                ALL_DENIED to "Location and Health are off. Only time is recorded",
            )

        for ((permissions, expectedWarning) in expectedWarnings) {
            watch.hardware.permissions = permissions
            acquireGps()
            assertEquals(expectedWarning, watch.start.warning)
            assertTrue(watch.start.hasDeniedPermission)
        }
    }

    @Test
    fun `warns that Start ends the workout of another app`() {
        watch.send(WatchEvent.ForegroundChanged(false))
        watch.exercise.isOtherAppExercising = true

        watch.openApp()

        assertEquals("Another workout is running. Start will end it", watch.start.warning)
    }

    @Test
    fun `a weak fix from an earlier session does not affect a new warm-up`() {
        watch.player.accuracyM = 35.0
        acquireGps()
        watch.send(WatchEvent.ForegroundChanged(false))

        watch.openApp()
        watch.send(WatchEvent.GpsAvailabilityChanged(GpsAvailability.ACQUIRED))

        assertEquals(GpsState.READY, watch.start.gps)
    }
}
