package app.mezzala.core.storage

import org.junit.Rule
import org.junit.rules.TemporaryFolder
import java.io.File
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNull

class DirectoryStoreTest {
    @get:Rule
    val temporaryDirectory = TemporaryFolder()

    private val store by lazy { DirectoryStore(File(temporaryDirectory.root, "store")) }

    @Test
    fun `a directory that does not exist has no files`() {
        assertEquals(emptyList(), store.listFiles())
        assertNull(store.readFile("file"))
    }

    @Test
    fun `writeFile replaces the file and leaves no temporary file`() {
        store.writeFile("file", "first".encodeToByteArray())
        store.writeFile("file", "next".encodeToByteArray())

        assertEquals(listOf("file"), store.listFiles())
        assertEquals("next", store.readFile("file")?.decodeToString())
    }

    @Test
    fun `writeTail discards the bytes after the offset`() {
        store.writeTail("file", 0, "abcdef".encodeToByteArray())
        store.writeTail("file", 2, "X".encodeToByteArray())

        assertEquals("abX", store.readFile("file")?.decodeToString())
    }

    @Test
    fun `deleteFile can be repeated`() {
        store.writeFile("file", byteArrayOf(1))

        repeat(2) { store.deleteFile("file") }

        assertEquals(emptyList(), store.listFiles())
    }

    @Test
    fun `a failed write is an IOException`() {
        temporaryDirectory.newFile("store")

        assertFailsWith<IOException> { store.writeTail("file", 0, byteArrayOf(1)) }
    }
}
