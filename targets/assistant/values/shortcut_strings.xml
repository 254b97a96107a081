<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_log">Log a dose</string>
  <string name="shortcut_total">Today\'s total</string>
  <string name="shortcut_last">Last dose</string>
  <string name="shortcut_list">Medications</string>

  <string-array name="log_queries">
    <item>log $medication</item>
    <item>log $amount $medication</item>
    <item>log $amount of $medication</item>
  </string-array>
  <string-array name="total_queries">
    <item>today\'s total of $medication</item>
  </string-array>
  <string-array name="last_queries">
    <item>when was my last $medication</item>
  </string-array>
  <string-array name="list_queries">
    <item>list my medications</item>
  </string-array>
</resources>
