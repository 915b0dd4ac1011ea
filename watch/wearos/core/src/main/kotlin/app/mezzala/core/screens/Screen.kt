package app.mezzala.core.screens

sealed interface Screen {
    /** The journal has not been checked yet. */
    data object Loading : Screen

    /** The match has ended, and its last batch of samples has not arrived yet. */
    data object Saving : Screen
}
