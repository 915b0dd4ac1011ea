package app.mezzala.link

import app.mezzala.link.DataLayerProtocol.MATCH_PATH_PREFIX
import app.mezzala.link.DataLayerProtocol.parseMatchId
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class DataLayerProtocolTest {
    private val matchId = "7d3c2b1a-0e9f-4a8b-8c7d-6e5f4a3b2c1d"

    @Test
    fun `parses the match id of a path`() {
        assertEquals(matchId, parseMatchId("/match/$matchId", MATCH_PATH_PREFIX))
    }

    @Test
    fun `ignores a path with another prefix`() {
        assertNull(parseMatchId("/acknowledgement/$matchId", MATCH_PATH_PREFIX))
    }

    @Test
    fun `ignores a path with segments after the match id`() {
        assertNull(parseMatchId("/match/$matchId/extra", MATCH_PATH_PREFIX))
    }
}
