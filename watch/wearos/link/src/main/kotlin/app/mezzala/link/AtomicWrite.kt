package app.mezzala.link

import java.io.File
import java.io.FileOutputStream
import java.io.IOException
import java.io.OutputStream

/** Replaces this file with the output of [write]. A failure leaves the previous content in place. */
fun File.writeAtomically(write: (OutputStream) -> Unit) {
    parentFile?.mkdirs()
    val temporaryFile = File("$path.tmp")
    try {
        FileOutputStream(temporaryFile).use { output ->
            write(output)
            output.fd.sync()
        }
        // java.nio.file.Files.move needs API level 26; the phone app supports 24.
        if (!temporaryFile.renameTo(this)) throw IOException("Cannot rename $temporaryFile to $this")
    } finally {
        temporaryFile.delete()
    }
}
