package app.mezzala.core.recorder

interface MatchClock {
    /** Milliseconds since 1970. It jumps when the watch's time is set. */
    val wallMs: Long

    /** Milliseconds since boot, including sleep. Health Services dates samples by this clock. */
    val bootMs: Long

    /** Identifies the boot that [bootMs] counts from. */
    val bootCount: Int

    val utcOffsetMin: Int
}
