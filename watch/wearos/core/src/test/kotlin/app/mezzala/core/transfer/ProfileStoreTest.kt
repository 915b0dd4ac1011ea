package app.mezzala.core.transfer

import app.mezzala.core.WatchEvent
import app.mezzala.core.support.MALE_PROFILE
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class ProfileStoreTest {
    private val watch = TestWatch(profile = null).apply { openApp() }

    private fun receiveProfile(profileJson: String) {
        watch.link.profile = profileJson
        watch.send(WatchEvent.LinkChanged)
    }

    @Test
    fun `a profile from the phone enables Start`() {
        receiveProfile(MALE_PROFILE)

        assertTrue(watch.start.canStart)
    }

    @Test
    fun `a cleared profile disables Start`() {
        receiveProfile(MALE_PROFILE)

        receiveProfile("null")

        assertFalse(watch.start.canStart)
    }

    @Test
    fun `a profile with an unknown gender does not enable Start`() {
        receiveProfile("""{"displayName":"Sam","gender":"unknown"}""")

        assertFalse(watch.start.canStart)
    }

    @Test
    fun `the stored profile is used when Play services fails at launch`() {
        receiveProfile(MALE_PROFILE)
        watch.killProcess()
        watch.link.isFailing = true

        watch.openApp()

        assertTrue(watch.start.canStart)
    }

    @Test
    fun `Start is enabled after a recovered match`() {
        receiveProfile(MALE_PROFILE)
        watch.startMatch()
        watch.killProcess()
        watch.openApp()

        watch.endMatch()
        watch.send(WatchEvent.CloseSummary)

        assertTrue(watch.start.canStart)
    }
}
