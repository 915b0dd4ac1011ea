// The phone app compiles these sources too, so they must work with Kotlin 2.1 and at API level 24.
plugins {
    alias(libs.plugins.kotlin.jvm)
}

kotlin {
    jvmToolchain(17)
    compilerOptions.allWarningsAsErrors = true
}

dependencies {
    testImplementation(kotlin("test-junit"))
}
