<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">

    <!-- To reach your organization's server. -->
    <uses-permission android:name="android.permission.INTERNET" />
    <!-- To take the photos and videos that are attached to a report. -->
    <uses-permission android:name="android.permission.CAMERA" />
    <!-- To record the sound of those videos. -->
    <uses-permission android:name="android.permission.RECORD_AUDIO" />
    <!-- To show directors a critical incident at once. -->
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <!-- To keep a director connected to that server while the app is closed. -->
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_SPECIAL_USE" />
    <!-- To connect again while the phone sleeps, and after it has restarted. -->
    <uses-permission android:name="android.permission.WAKE_LOCK" />
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
    <!-- A library asks for these two. The system's photo picker needs neither: it hands over only what was chosen. -->
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <!-- Libraries ask for these, for features that the app does not use. -->
    <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove" />
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:roundIcon="@mipmap/ic_launcher_round"
      android:allowBackup="false"
      android:theme="@style/AppTheme"
      android:dataExtractionRules="@xml/no_backup"
      android:networkSecurityConfig="@xml/network_security"
      android:supportsRtl="true">
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
      </activity>
      <!-- Notifee's own type, shortService, is stopped after three minutes, and dataSync after six hours a day. -->
      <service
        android:name="app.notifee.core.ForegroundService"
        android:foregroundServiceType="specialUse"
        tools:replace="android:foregroundServiceType"
        tools:ignore="MissingClass">
        <property
          android:name="android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE"
          android:value="Holds a connection to the organization's own server, to alert security directors to critical incidents" />
      </service>
    </application>
</manifest>
