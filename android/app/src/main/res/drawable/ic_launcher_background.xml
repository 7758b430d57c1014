<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#172E6E"
        android:startColor="#254AB0" />
</shape>
