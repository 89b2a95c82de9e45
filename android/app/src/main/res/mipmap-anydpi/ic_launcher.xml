<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/primary" />
    <foreground android:drawable="@drawable/sprig" />
    <monochrome android:drawable="@drawable/sprig" />
</adaptive-icon>
