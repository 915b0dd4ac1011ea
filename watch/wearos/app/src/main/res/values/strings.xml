<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="football">Football</string>
    <string name="futsal">Futsal</string>
    <string name="start">Start</string>
    <string name="permissions">Permissions</string>
    <string name="heart_rate">Heart rate</string>

    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="paused">Paused</string>
    <string name="end">End</string>
    <string name="end_match">End match</string>
    <string name="keep_playing">Keep playing</string>
    <string name="stay_paused">Stay paused</string>
    <string name="kilometres">km</string>
    <string name="kilometres_per_hour">km/h</string>
    <string name="saving">Saving your match</string>

    <string name="energy_score">Energy score %1$d of 100</string>
    <string name="no_score">No score</string>
    <string name="distance_per_minute">Distance per minute</string>
    <string name="done">Done</string>
    <string name="try_again">Try again</string>

    <string name="match_in_progress">Match in progress</string>
</resources>
