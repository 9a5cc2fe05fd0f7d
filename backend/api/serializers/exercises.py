from rest_framework import serializers

from api.serializers.base import DOMAIN_NAMES, CamelCaseSerializer
from exercises.catalogue import BodySide, Discipline, ExerciseDevice


class ExerciseSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    title = serializers.CharField()
    discipline = serializers.ChoiceField(Discipline.values)
    domain = serializers.ChoiceField(DOMAIN_NAMES)
    video_path = serializers.CharField()
    left_video_path = serializers.CharField(help_text="Replaces videoPath for a left affected side.")
    devices = serializers.ListField(child=serializers.ChoiceField(ExerciseDevice.values))
    metrics = serializers.ListField(child=serializers.CharField())
    min_level = serializers.IntegerField()
    max_level = serializers.IntegerField()
    target_score = serializers.IntegerField()
    body_side = serializers.ChoiceField(BodySide.values)
    precautions = serializers.ListField(child=serializers.CharField(), help_text="Keys that the app words.")
    is_self_scored = serializers.BooleanField()
    is_standing = serializers.BooleanField()
