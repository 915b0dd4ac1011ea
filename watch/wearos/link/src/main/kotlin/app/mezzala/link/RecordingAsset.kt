package app.mezzala.link

import java.io.ByteArrayOutputStream
import java.io.IOException
import java.io.InputStream
import java.io.OutputStream
import java.util.zip.GZIPInputStream
import java.util.zip.GZIPOutputStream

/** The gzip encoding of a recording in transit. Its checksum detects a truncated transfer. */
object RecordingAsset {
    /** A 12-hour recording at 1 Hz is about 5 MB of JSON. */
    const val MAX_RECORDING_BYTES = 16 * 1024 * 1024

    fun compress(recording: ByteArray): ByteArray {
        val asset = ByteArrayOutputStream()
        GZIPOutputStream(asset).use { it.write(recording) }
        return asset.toByteArray()
    }

    fun decompress(asset: InputStream, output: OutputStream) {
        GZIPInputStream(asset).use { input ->
            val buffer = ByteArray(DEFAULT_BUFFER_SIZE)
            var totalByteCount = 0
            while (true) {
                val byteCount = input.read(buffer)
                if (byteCount < 0) break
                totalByteCount += byteCount
                if (totalByteCount > MAX_RECORDING_BYTES) {
                    throw IOException("The recording exceeds $MAX_RECORDING_BYTES bytes")
                }
                output.write(buffer, 0, byteCount)
            }
        }
    }
}
