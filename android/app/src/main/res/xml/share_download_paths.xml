<!-- Replaces react-native-share's file of the same name, to add the users' own files. -->
<paths>
    <cache-path name="cache" path="/" />
    <files-path name="users" path="users/" />
</paths>
