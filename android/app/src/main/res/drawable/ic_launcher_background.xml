<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#4C1FB8" android:endColor="#8A43E8" />
</shape>
