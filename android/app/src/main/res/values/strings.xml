<resources>
    <string name="app_name">Tumako</string>
    <!-- The shopping bag from Lucide (ISC licence), on a 24 by 24 grid. -->
    <string name="logo_path" translatable="false">M16,10 a4,4 0 0 1 -8,0 M3.103,6.034 h17.794 M3.4,5.467 a2,2 0 0 0 -0.4,1.2 V20 a2,2 0 0 0 2,2 h14 a2,2 0 0 0 2,-2 V6.667 a2,2 0 0 0 -0.4,-1.2 l-2,-2.667 A2,2 0 0 0 17,2 H7 a2,2 0 0 0 -1.6,0.8 z</string>
</resources>
