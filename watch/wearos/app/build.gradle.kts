plugins {
    alias(libs.plugins.android.application)
    alias(libs.plugins.kotlin.android)
    alias(libs.plugins.kotlin.compose)
}

// The application id, version, signing configuration, icon and fonts of the phone app.
apply(from = "../../../android/shared/application.gradle")

val buildNumber = project.extra["buildNumber"] as Int

android {
    namespace = "app.mezzala.wear"
    compileSdk = 36

    defaultConfig {
        // Wear OS 3, the first version with Health Services.
        minSdk = 30
        targetSdk = 36
        // Google Play requires distinct version codes: even for the phone, odd for the watch.
        versionCode = buildNumber * 2 + 1
    }

    buildTypes {
        release {
            isMinifyEnabled = true
            isShrinkResources = true
            proguardFiles(getDefaultProguardFile("proguard-android-optimize.txt"))
        }
    }

    buildFeatures {
        compose = true
    }

    compileOptions {
        sourceCompatibility = JavaVersion.VERSION_17
        targetCompatibility = JavaVersion.VERSION_17
    }
}

kotlin {
    jvmToolchain(17)
}

dependencies {
    implementation(project(":core"))
    implementation(project(":link"))

    implementation(platform(libs.compose.bom))
    implementation(libs.activity.compose)
    implementation(libs.compose.foundation)
    implementation(libs.compose.icons)
    implementation(libs.coroutines.play.services)
    // Play services brings a version below 1.3.0, with which registerForActivityResult fails release lint.
    implementation(libs.fragment)
    // Health Services has ListenableFuture in its public API.
    implementation(libs.guava)
    implementation(libs.health.services)
    implementation(libs.lifecycle.compose)
    implementation(libs.lifecycle.service)
    implementation(libs.play.services.wearable)
    implementation(libs.splashscreen)
    implementation(libs.wear.ambient)
    implementation(libs.wear.compose.foundation)
    implementation(libs.wear.compose.material3)
    implementation(libs.wear.ongoing)
}
