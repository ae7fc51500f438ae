<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/ground">
    <item>
        <shape>
            <corners android:radius="32dp" />
            <solid android:color="@android:color/white" />
        </shape>
    </item>
</ripple>
