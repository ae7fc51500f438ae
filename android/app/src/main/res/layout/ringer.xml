<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true"
    android:orientation="vertical">

    <TextView
        android:id="@+id/caller"
        style="@style/RingerText"
        android:drawablePadding="24dp"
        android:drawableTint="@color/accent"
        android:drawableTop="@drawable/ic_notification"
        android:gravity="center_horizontal"
        android:layout_marginTop="160dp"
        android:textColor="@color/ringer_text"
        android:textSize="28sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/kind"
        style="@style/RingerText"
        android:gravity="center_horizontal"
        android:layout_marginTop="8dp"
        android:layout_weight="1"
        android:textColor="@color/ringer_secondary"
        android:textSize="16sp" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginBottom="48dp"
        android:padding="8dp">

        <Button
            android:id="@+id/decline"
            style="@style/RingerButton"
            android:backgroundTint="@color/ringer_decline" />

        <Button
            android:id="@+id/accept"
            style="@style/RingerButton"
            android:backgroundTint="@color/ringer_accept" />
    </LinearLayout>
</LinearLayout>
