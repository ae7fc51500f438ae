<resources>
    <color name="ringer_text">#f8ecf2</color>
    <color name="ringer_secondary">#c9b6c6</color>
    <color name="ringer_accept">#4fdcc0</color>
    <color name="ringer_decline">#ff8f87</color>

    <style name="RingerText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:paddingLeft">32dp</item>
        <item name="android:paddingRight">32dp</item>
    </style>

    <style name="RingerButton">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_margin">8dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/ringer_button</item>
        <item name="android:minHeight">64dp</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/ground</item>
        <item name="android:textSize">16sp</item>
    </style>
</resources>
