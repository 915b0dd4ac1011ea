package app.mezzala.core.screens

import app.mezzala.core.recorder.Phase
import app.mezzala.core.recorder.Recorder

/** Opens and closes the prompts of the match in [recorder]. */
internal class PromptTracker(private val recorder: Recorder) {
    var prompt: LivePrompt? = null
        private set

    private var openedAtSec = 0
    private var promptedPause: Phase? = null

    fun requestEnd() {
        prompt = LivePrompt.CONFIRM_END
        openedAtSec = recorder.elapsedSec
    }

    fun dismissPrompt() {
        prompt = null
    }

    /** Returns true when it has just opened the long-pause prompt, which happens once per pause. */
    fun updatePrompt(): Boolean {
        val isObsolete = when (prompt) {
            LivePrompt.CONFIRM_END -> recorder.elapsedSec - openedAtSec >= END_CONFIRMATION_TIMEOUT_SEC
            else -> !recorder.isPausePromptDue
        }
        if (isObsolete) prompt = null
        if (!recorder.isPausePromptDue || promptedPause == recorder.phase) return false
        promptedPause = recorder.phase
        prompt = LivePrompt.LONG_PAUSE
        return true
    }

    companion object {
        /** An End that was pressed by accident must not stay one touch away from ending the match. */
        const val END_CONFIRMATION_TIMEOUT_SEC = 10
    }
}
