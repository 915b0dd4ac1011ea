package app.mezzala.core.storage

import app.mezzala.link.writeAtomically
import java.io.File
import java.io.RandomAccessFile
import java.nio.file.Files

/** The files of one directory. A write has reached storage when it returns; a failure is an `IOException`. */
interface FileStore {
    fun listFiles(): List<String>

    /** Returns null when the file does not exist. */
    fun readFile(name: String): ByteArray?

    /** Replaces the file atomically. */
    fun writeFile(name: String, bytes: ByteArray)

    /** Truncates the file to [offset] bytes and appends [bytes]. */
    fun writeTail(name: String, offset: Long, bytes: ByteArray)

    /** Does nothing when the file does not exist. */
    fun deleteFile(name: String)
}

class DirectoryStore(private val directory: File) : FileStore {
    override fun listFiles(): List<String> = directory.list().orEmpty().sorted()

    override fun readFile(name: String): ByteArray? = File(directory, name).takeIf { it.exists() }?.readBytes()

    override fun writeFile(name: String, bytes: ByteArray) = File(directory, name).writeAtomically { it.write(bytes) }

    override fun writeTail(name: String, offset: Long, bytes: ByteArray) {
        directory.mkdirs()
        RandomAccessFile(File(directory, name), "rw").use { file ->
            file.setLength(offset)
            file.seek(offset)
            file.write(bytes)
            file.fd.sync()
        }
    }

    override fun deleteFile(name: String) {
        Files.deleteIfExists(File(directory, name).toPath())
    }
}
