plugins {
    alias(libs.plugins.kotlin.jvm)
    alias(libs.plugins.kotlin.serialization)
}

kotlin {
    jvmToolchain(17)
    compilerOptions.allWarningsAsErrors = true
}

dependencies {
    api(libs.coroutines.core)
    implementation(project(":link"))
    api(libs.serialization.json)
    testImplementation(kotlin("test-junit"))
}

tasks.test {
    inputs.dir("../../../contracts/vectors")
}
