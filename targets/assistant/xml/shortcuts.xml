<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <!-- App Actions. Every parameter is optional, so each intent is also its capability's fallback. -->
  <capability android:name="custom.actions.intent.LOG_DOSE" app:queryPatterns="@array/log_queries">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="sincedose://log{?medication,amount}" />
      <parameter android:name="medication" android:key="medication" android:mimeType="https://schema.org/Text" />
      <parameter android:name="amount" android:key="amount" android:mimeType="https://schema.org/Number" />
    </intent>
  </capability>

  <capability android:name="custom.actions.intent.GET_TODAY_TOTAL" app:queryPatterns="@array/total_queries">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="sincedose://total{?medication}" />
      <parameter android:name="medication" android:key="medication" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <capability android:name="custom.actions.intent.GET_LAST_DOSE" app:queryPatterns="@array/last_queries">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="sincedose://last{?medication}" />
      <parameter android:name="medication" android:key="medication" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <capability android:name="custom.actions.intent.LIST_MEDICATIONS" app:queryPatterns="@array/list_queries">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="sincedose://list" />
    </intent>
  </capability>

  <!-- Launcher shortcuts. -->
  <shortcut
    android:shortcutId="log"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_log">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="sincedose://log"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <shortcut
    android:shortcutId="total"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_total">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="sincedose://total"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <shortcut
    android:shortcutId="last"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_last">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="sincedose://last"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <shortcut
    android:shortcutId="list"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_list">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="sincedose://list"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>
</shortcuts>
